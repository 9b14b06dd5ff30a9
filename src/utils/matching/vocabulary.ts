// General vocabulary, in the form that `createSearchKey` returns: lower case, and without accents,
// apostrophes or hyphens. Each line is one group of synonyms. An entry has one or two words, can be
// in several groups, and covers its regular English endings. Two kinds of one thing go on separate
// lines with their common word, or they would be proposed as look-alikes of each other.

/** Words for what went wrong. They weigh less than the thing that it happened to. */
export const COMPLAINT_SYNONYMS = `
lost, lose, misplace, mislaid, missing, gone, vanish, disappear, find, cant find, couldnt find, cannot find, look for, search, hunt, where, wheres, nowhere, locate, rummage, dig for
forgot, forget, forgotten, left, leave, left behind, cant remember, remember
slow, sluggish, lag, laggy, crawl, forever, ages, takes forever, takes ages, long, endless
late, delay, overdue, behind, held up, running late, ran late, postpone, tardy
wait, queue, line, lineup, on hold, pending, chase
broken, broke, break, fail, failure, faulty, error, bug, glitch, malfunction, not working, wont work, doesnt work, stopped working, acting up, playing up, down, dead, bust, kaput
crash, freeze, froze, frozen, hang, hung, unresponsive, not responding, lock up, stall, quit
drop, disconnect, cut out, cutting out, dropout, down, offline, outage, flaky, flakey, unstable, spotty, patchy, time out, timeout, wont connect, kick
dead, die, died, dying, flat, drain, empty, low, uncharged, not charged
empty, run out, ran out, out of, none, no, used up, refill, restock
jam, stuck, stick, sticky, block, clog, wedge, snag
full, overflow, overload, crowded, packed, too many, pile, backlog, flood
noisy, noise, loud, racket, shout, bark
dirty, mess, messy, clutter, untidy, filthy, unwashed
wrong, incorrect, mistake, mixup, mix up, confuse, mismatch
cancel, called off, reschedule, no show
overrun, overran, run over, ran over, went over, overtime, drag, too long, ran long, run long
interrupt, interruption, distract, distraction, disturb, pester
refuse, reject, decline, deny, denied, wont, tantrum, fight, argue, dawdle
expire, outdated, stale, lapse
leak, drip, spill, spilt
tangle, knot
miss, skip
restart, reboot, reset, redo, retry
close, shut, unavailable, busy, occupied, taken
problem, issue, trouble, hassle, struggle, bad, poor, annoying
not, cant, cannot, couldnt, wont, wouldnt, doesnt, didnt, isnt, dont, never, unable, no
start, begin, began, boot, launch
open, load
work, function
need, require
take, took
go, went
come, came, arrive
make, made
run, ran
stop, halt
`;

/** Words for things, places, people and activities. */
export const SUBJECT_SYNONYMS = `
wifi, wi fi, wlan, wireless, internet, network, connection, broadband, router, modem, online, net, hotspot
signal, reception, coverage, connection, mobile data
vpn, remote access, tunnel
computer, laptop, pc, mac, macbook, notebook, desktop, workstation
phone, mobile, cell, cellphone, smartphone, iphone, android
tablet, ipad
battery, charge, batt, power
charger, cable, cord, lead, adapter, dongle, plug, wire, usb
screen, monitor, display, hdmi
screen, projector, beamer, hdmi
headphones, headset, earbuds, earphones, airpods, buds
audio, sound, microphone, mic, mute
audio, sound, speaker, volume
camera, webcam, cam, video
bluetooth, bt, pairing
keyboard, typing
mouse, trackpad, touchpad
printer, print, copier, photocopier, printout
scanner, scan, copier
ink, toner, cartridge
paper, page, sheet
television, tv, telly
remote, clicker, controller
password, passcode, passphrase, pw, pwd, pass, pin, credentials, login, log in, logon, log on, signin, sign in, locked out, logout, log out, sign out, 2fa, mfa, sso
2fa, mfa, otp, authenticator, authentication, auth, two factor, twofactor, verification
update, upgrade, patch, install
app, application, program, software, tool
website, site, webpage, web, portal, browser, chrome, firefox, safari
email, e mail, mail, inbox, outlook, gmail, spam, newsletter
message, msg, chat, dm, ping, notification, slack
message, msg, chat, dm, ping, notification, teams
message, msg, chat, text, sms, whatsapp
notification, alert, popup
file, document, doc, folder, pdf, attachment, paperwork, papers
spreadsheet, excel, sheet, workbook, xls
slides, presentation, deck, powerpoint, ppt
disk, drive, storage, space, memory
backup, back up, sync, upload, download
database, db, sql, query
build, compile, ci, pipeline, compiler
deploy, deployment, release, rollout
test, spec, ci, e2e
review, pr, pull request
approval, approve, signoff, sign off
ide, editor, vscode, intellij
environment, env, setup, config, configuration, settings
social media, instagram, tiktok, facebook, twitter, youtube, reddit, scroll, doomscroll, feed
meeting, mtg, standup, stand up, call, conference, huddle, session, sync
video call, videocall, zoom
video call, videocall, teams
video call, videocall, skype, webex, facetime
calendar, schedule, diary, agenda, invite, booking, book, reservation
appointment, appt, booking, visit
colleague, coworker, teammate, workmate, people
boss, manager, supervisor, mgr
client, customer
support, helpdesk, help desk, helpline, hotline, customer service, call centre, call center
expense, receipt, reimbursement, claim
invoice, bill, payment, pay
timesheet, time sheet, time tracking, hours
form, paperwork, admin, application
task, todo, ticket, chore, job
badge, keycard, key card, pass, fob, id, lanyard, access card, card
desk, workspace, hotdesk, seat
room, rm
elevator, lift
stairs, escalator
door, entrance, lock
gate, entrance, barrier, turnstile
train, rail, railway, subway, metro, tube, underground
tram, streetcar
bus, coach, shuttle
taxi, cab, uber, lyft, ride
flight, plane, airport, airline, boarding
car, vehicle, auto, van, engine
bike, bicycle, cycle, ebike, scooter
tyre, tire, puncture, wheel
traffic, congestion, gridlock, tailback, rush hour, traffic jam, bumper
road, street, highway, motorway, freeway, route, lane
roadworks, road works, construction, detour, diversion
commute, journey, trip, travel, drive
park, parking, carpark, car park, spot, garage
fuel, petrol, gas, gasoline, diesel, tank
ticket, fare, pass
windscreen, windshield
ice, icy, frost, snow, defrost, deice, scrape
directions, navigation, gps, satnav, map
key, keyring, key ring, keychain
wallet, purse, billfold
glasses, specs, spectacles, sunglasses, eyeglasses, shades
bag, backpack, rucksack, handbag, schoolbag, briefcase
luggage, suitcase, baggage, pack
umbrella, brolly
shoes, trainers, sneakers, boots, footwear
coat, jacket
clothes, clothing, outfit, wear, dress, wardrobe, closet, uniform
clothes, shirt, blouse
clothes, trousers, pants, jeans
socks, tights
laundry, wash, washer, washing machine
laundry, dryer
linen, sheet, bedding, bedsheet
iron, crease, wrinkle
dishes, dishwasher, dish washer, washing up, plates, pans
fridge, refrigerator, freezer
oven, stove, cooker, hob
coffee, espresso, latte, cappuccino, cafe, barista, starbucks
kettle, tea
dinner, supper, meal, cook, food, eat, recipe
lunch, lunchbox, sandwich, food, meal
canteen, cafeteria, restaurant, cafe
breakfast, cereal
groceries, grocery, supermarket, shop, store, market
checkout, check out, till, cashier, register
pharmacy, chemist, drugstore, prescription
medicine, medication, meds, pills, tablets, drugs
doctor, dr, doc, gp, physician, clinic, surgery, hospital
dentist, dental, clinic
bank, atm, cashpoint, cash
parcel, package, pkg, delivery, deliver, courier, shipment, post, order
trash, rubbish, garbage, bin, recycling, waste
vacuum, hoover
clean, tidy, cleanup, sweep, mop
toilet, loo, bathroom, restroom, wc, washroom
shower, bath, bathroom
sink, drain, tap, faucet, pipe, plumbing
heating, heater, boiler, radiator, furnace, thermostat, hot water
aircon, ac, air conditioning, hvac, fan
light, lamp, bulb
power, electricity, fuse, breaker, blackout
sofa, couch
garden, yard, lawn
house, home, apartment
neighbour, neighbor, next door, upstairs
kid, child, children, son, daughter, toddler, baby, boy, girl, teen, teenager
partner, wife, husband, spouse, girlfriend, boyfriend
mum, mom, mother
dad, father
school, daycare, nursery, kindergarten, preschool, dropoff, drop off, pickup
homework, schoolwork, assignment, hw
nappy, diaper
dummy, pacifier
pram, stroller, buggy, pushchair
toy, teddy, lego
dog, puppy, pup, pet
cat, kitten, kitty, pet
leash, lead
sleep, slept, asleep, insomnia, awake, bed, bedtime, nap
alarm, oversleep, overslept, snooze, wake, woke, slept in, sleep in
gym, workout, exercise, training
pen, pencil, biro, marker
headache, migraine
decide, decision, choose, chose, choice, pick, indecision
`;

/** Function words of English, German, Spanish, French, Russian, Japanese and Chinese. */
export const STOP_WORDS = `
a about after again all always am an and another any are as at be because been before being but by
can constantly could did do does during each every for from get gets getting got had has have he her
his i im in into is it its ive just keep keeps kept me more much my of off on or our out over put really
she so some still than that the their them then there they this to today too try trying up us use using very was we were
what when which while who why will with would yet you your
am auf beim das dem den der ein eine im ist mal mein meine mit nicht schon und war wieder zu zum zur
al con de del el en es esta la las los mi mis otra para por que se un una vez y
au aux dans des du encore est et le les ma mes mon ne pas pour sur une
в и к на не опять по с снова у
が た て で と に の は へ も を 了 的 又 很 太 在 我 是
`;

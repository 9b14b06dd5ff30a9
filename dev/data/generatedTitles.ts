import type { DatasetBuilder } from './datasetBuilder';

const SUBJECTS = (
  'printer scanner laptop monitor keyboard mouse headset webcam projector router modem VPN Wi-Fi ' +
  'email calendar inbox spreadsheet database server build deploy pipeline test login password badge ' +
  'elevator door window desk chair coffee kettle fridge oven dishwasher washer dryer vacuum shower ' +
  'train bus tram taxi bike car parking traffic ticket queue meeting call invoice report approval ' +
  'phone battery charger cable keys wallet glasses umbrella parcel delivery alarm heating Zoom café'
).split(' ');

const SYMPTOMS = (
  'jam,crashes,freezes,slow,late,missing,broken,offline,full,stuck,drops,fails,noisy,locked,expired,' +
  'restarts,times out,not working,needs update,out of order,double booked,overheats,leaks,misplaced,' +
  'unavailable,delayed,rejected,blocked,takes forever,will not start,lost,dead,reset,disconnects'
).split(',');

const QUALIFIERS = ['', '', '', 'Office ', 'Kitchen ', 'Shared ', 'Morning ', 'Backup ', 'Guest '];

/** Returns distinct titles that share many words, as a long-used list would. */
export function generateTitles(
  count: number,
  { pickRandom }: Pick<DatasetBuilder, 'pickRandom'>,
): string[] {
  const titles = new Set<string>();
  while (titles.size < count) {
    const title = `${pickRandom(QUALIFIERS)}${pickRandom(SUBJECTS)} ${pickRandom(SYMPTOMS)}`;
    titles.add(title.charAt(0).toUpperCase() + title.slice(1));
  }
  return [...titles];
}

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

const JAPANESE_SUBJECTS = (
  'プリンター パソコン エレベーター メール パスワード サーバー バス コピー機 電車 会議 会議室 資料 書類 鍵 財布 ' +
  '眼鏡 携帯電話 充電器 駐車場 自転車 洗濯機 冷蔵庫 宅配便 経費精算 請求書 承認 回線 画面 病院 銀行 改札 信号 保育園'
).split(' ');

const JAPANESE_SYMPTOMS = (
  'が遅い の故障 が見つからない を忘れた の遅延 が止まった の待ち時間 が動かない の再起動 が混雑している ' +
  'をなくした の更新 が切れた の不具合 に繋がらない の設定変更'
).split(' ');

/** Returns distinct titles of exactly `length` characters: clauses joined and then cut. */
export function generateLongTitles(
  count: number,
  { pickRandom }: Pick<DatasetBuilder, 'pickRandom'>,
  { language, length }: { language: 'en' | 'ja'; length: number },
): string[] {
  const createClause = (): string =>
    language === 'ja'
      ? `${pickRandom(JAPANESE_SUBJECTS)}${pickRandom(JAPANESE_SYMPTOMS)}、`
      : `${pickRandom(SUBJECTS)} ${pickRandom(SYMPTOMS)}, `;
  const titles = new Set<string>();
  while (titles.size < count) {
    let title = '';
    while (title.length < length) title += createClause();
    titles.add(title.slice(0, length));
  }
  return [...titles];
}

export const FALLBACK_CATEGORY_COLOR = '#7C8790';

/** For dots and bars only: these colors reach a contrast of 3.3:1, too low for text. */
export const CATEGORY_COLORS = [
  { name: 'Blue', value: '#5B84B1' },
  { name: 'Orange', value: '#C9744F' },
  { name: 'Green', value: '#73914A' },
  { name: 'Purple', value: '#9A6FA8' },
  { name: 'Teal', value: '#3E9490' },
  { name: 'Gold', value: '#AE852A' },
  { name: 'Rose', value: '#C4667F' },
  { name: 'Indigo', value: '#7678C8' },
  { name: 'Brown', value: '#9C7A62' },
  { name: 'Grey', value: FALLBACK_CATEGORY_COLOR },
] as const;

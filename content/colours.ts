/** The hex value of each colour word, keyed by word id. */
export const COLOUR_VALUES: Readonly<Record<string, string>> = {
  red: '#E82A2A',
  blue: '#1F6FEB',
  green: '#2DB143',
  yellow: '#FFDD1F',
  black: '#212124',
  white: '#FFFFFF',
  brown: '#8A5228',
  pink: '#FF8FC0',
  purple: '#8B3FD1',
  'orange-colour': '#FF8A14',
  grey: '#9A9DA3',
};

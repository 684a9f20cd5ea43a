// `{ fill, text }` for each value of a shift type's `colour`, for the themes and the PDFs.

export const LIGHT_SHIFT_COLORS = {
  amber: { fill: '#FFE9B8', text: '#6B4400' },
  teal: { fill: '#CDEFE9', text: '#00594F' },
  indigo: { fill: '#DCDFFB', text: '#2C3590' },
  pink: { fill: '#FCDAE8', text: '#8C1D4C' },
  sky: { fill: '#D3EAFD', text: '#0B4F8A' },
  green: { fill: '#DAF0D0', text: '#27591A' },
  violet: { fill: '#EBDDFA', text: '#5A2A8F' },
  coral: { fill: '#FFDCCF', text: '#8A2E0E' },
};

export const DARK_SHIFT_COLORS = {
  amber: { fill: '#5A4210', text: '#FFDF9E' },
  teal: { fill: '#14504A', text: '#B0EBE1' },
  indigo: { fill: '#323A7A', text: '#D5D9FF' },
  pink: { fill: '#66294A', text: '#FFCFE2' },
  sky: { fill: '#17456B', text: '#C4E3FF' },
  green: { fill: '#2B4F22', text: '#CBEBBD' },
  violet: { fill: '#4C3270', text: '#E5D2FB' },
  coral: { fill: '#63301F', text: '#FFCDBB' },
};

import { createTheme } from '@mui/material';

const BODY_FONT = '"IBM Plex Sans Arabic", sans-serif';
const BORDER_COLOR = '#E7E2D6';
const MUTED_COLOR = '#59665F';
const PRIMARY = { main: '#14604B', light: '#E4F1EA' };
const HEADING = { fontFamily: `"Space Grotesk", ${BODY_FONT}`, fontWeight: 700 };
const INPUT_DEFAULTS = { variant: 'outlined', size: 'small', margin: 'none', fullWidth: true } as const;

/** Each colour's `light` is its tint, the background of a chip or notice. */
export const theme = createTheme({
  palette: {
    primary: PRIMARY,
    secondary: PRIMARY,
    success: { main: PRIMARY.main },
    error: { main: '#B8392B', light: '#FBE9E4' },
    warning: { main: '#8A5A0B', light: '#FCF1DA' },
    info: { main: MUTED_COLOR, light: '#F0ECE2' },
    text: { primary: '#17201C', secondary: MUTED_COLOR },
    background: { default: '#FAF7F0', paper: '#FFFFFF' },
    divider: BORDER_COLOR,
  },
  shape: { borderRadius: 12 },
  typography: {
    fontFamily: BODY_FONT,
    fontWeightMedium: 600,
    fontWeightBold: 600,
    h1: { ...HEADING, fontSize: 30, lineHeight: '36px' },
    h2: { ...HEADING, fontSize: 18, lineHeight: '26px' },
    h3: { ...HEADING, fontSize: 24, lineHeight: '32px' },
    h6: { ...HEADING, fontSize: 20 },
    body1: { fontSize: 15 },
    button: { textTransform: 'none' },
  },
  components: {
    MuiButton: {
      defaultProps: { disableElevation: true },
      styleOverrides: { root: { whiteSpace: 'nowrap' }, sizeMedium: { minHeight: 44, paddingInline: 18 } },
    },
    MuiCard: { defaultProps: { variant: 'outlined' }, styleOverrides: { root: { borderRadius: 16 } } },
    MuiTextField: { defaultProps: INPUT_DEFAULTS },
    MuiFormControl: { defaultProps: INPUT_DEFAULTS },
    RaSelectInput: { defaultProps: { margin: 'none' } },
    RaSkipNavigationButton: {
      defaultProps: { disableFocusRipple: true },
      styleOverrides: { root: { '&, &:hover': { backgroundColor: PRIMARY.main, opacity: 1 } } },
    },
    MuiAutocomplete: { defaultProps: { fullWidth: true } },
    MuiOutlinedInput: { styleOverrides: { root: { backgroundColor: '#FFFFFF' } } },
    MuiStack: { defaultProps: { useFlexGap: true } },
    MuiLink: { defaultProps: { underline: 'hover' } },
    MuiTab: { styleOverrides: { root: { minWidth: 0, paddingInline: 9 } } },
    MuiTableCell: {
      styleOverrides: {
        root: { borderColor: BORDER_COLOR },
        sizeSmall: { paddingBlock: 10 },
        head: { color: MUTED_COLOR, whiteSpace: 'nowrap' },
      },
    },
  },
});

import { palette } from '@damla/common/palette';
import { colorsTuple, createTheme, rem } from '@mantine/core';
import { filterOptions } from './filterOptions';
import classes from './theme.module.css';

const light = palette.light.colors;
const dark = palette.dark.colors;

// Each tone is a Mantine colour; cssVariables.ts sets its shades per colour scheme.
const toneColors = Object.fromEntries(
  Object.entries(palette.light.tones).map(([name, { fill }]) => [
    name,
    colorsTuple(fill),
  ]),
);

const SELECT_PROPS = {
  checkIconPosition: 'right',
  filter: filterOptions,
  // A closed list of currencies or countries would render again on every keystroke in its form.
  comboboxProps: { keepMounted: false },
};

export const theme = createTheme({
  primaryColor: 'brand',
  black: light.text,
  colors: {
    ...toneColors,
    gray: [
      light.page,
      light.muted,
      light.border,
      light.border,
      light.controlBorder,
      light.fieldBorder,
      light.textCaption,
      light.textSecondary,
      light.inverse,
      light.text,
    ],
    dark: [
      dark.text,
      dark.textSecondary,
      dark.textCaption,
      dark.fieldBorder,
      dark.border,
      dark.skeleton,
      dark.muted,
      dark.card,
      dark.page,
      dark.page,
    ],
  },
  // The fallbacks cover names that are written in another script than the interface.
  fontFamily:
    'var(--damla-font-family), Poppins, Vazirmatn, Montserrat, sans-serif',
  headings: {
    fontWeight: '600',
    sizes: {
      h1: { fontSize: rem(26), lineHeight: '1.38' },
      h2: { fontSize: rem(16), lineHeight: '1.38' },
      h3: { fontSize: rem(14), lineHeight: '1.43' },
    },
  },
  radius: { sm: rem(6), md: rem(12), lg: rem(16), xl: rem(24) },
  spacing: { xs: rem(8), sm: rem(12), md: rem(16), lg: rem(20), xl: rem(32) },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: {
      defaultProps: { variant: 'subtle', color: 'neutral', size: 44 },
    },
    Anchor: { defaultProps: { size: 'sm', fw: 500 } },
    Avatar: { styles: { placeholder: { fontWeight: 600 } } },
    Button: {
      classNames: { root: classes.button, label: classes.buttonLabel },
    },
    Checkbox: {
      defaultProps: { radius: 'sm' },
      classNames: { input: classes.choice },
    },
    DatePickerInput: {
      classNames: {
        calendarHeader: classes.calendarHeader,
        day: classes.calendarDay,
        weekday: classes.calendarWeekday,
      },
    },
    Drawer: { classNames: { overlay: classes.overlay } },
    Input: { classNames: { wrapper: classes.input } },
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
      },
      classNames: {
        label: classes.inputLabel,
        description: classes.inputNote,
        error: classes.inputNote,
      },
    },
    Menu: {
      defaultProps: { shadow: 'md', position: 'bottom-end' },
      classNames: { item: classes.menuItem },
    },
    Modal: {
      defaultProps: { centered: true, radius: 'xl', padding: 24, size: 480 },
      classNames: { title: classes.modalTitle, overlay: classes.overlay },
    },
    MultiSelect: {
      defaultProps: SELECT_PROPS,
      styles: { inputField: { minWidth: rem(32) } },
    },
    Paper: { defaultProps: { radius: 'lg' } },
    Pill: { styles: { root: { backgroundColor: 'var(--damla-muted)' } } },
    Popover: { defaultProps: { shadow: 'md' } },
    Radio: { classNames: { radio: classes.choice } },
    RadioIndicator: { classNames: { indicator: classes.choice } },
    Select: { defaultProps: SELECT_PROPS },
    Text: { defaultProps: { size: 'sm' } },
    Tooltip: {
      defaultProps: { events: { hover: true, focus: true, touch: true } },
    },
  },
});

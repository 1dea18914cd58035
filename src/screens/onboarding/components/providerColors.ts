/** Fixed by Apple's and Google's brand rules, so they do not follow the theme. */
export const providerColors = {
  buttonBackground: '#FFFFFF',
  buttonBorder: '#747775',
  apple: { foreground: '#000000' },
  google: {
    foreground: '#1F1F1F',
    blue: '#4285F4',
    green: '#34A853',
    yellow: '#FBBC05',
    red: '#EA4335',
  },
};

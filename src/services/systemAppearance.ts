export type Appearance = 'system' | 'light' | 'dark';

export interface SystemAppearanceService {
  /** Sets the colour scheme of what the system draws in the app: scroll bars, text menus, sheets and prompts. */
  applyAppearance(appearance: Appearance): void;
}

import { SettingsScreen } from './settings-screen';

export const settingsParts = { screens: { Settings: SettingsScreen } };

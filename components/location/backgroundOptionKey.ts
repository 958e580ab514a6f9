import { Platform } from 'react-native';

/** The system's own name for the choice that grants background location. */
export const BACKGROUND_OPTION_KEY =
  Platform.OS === 'ios' ? 'location.background.option.ios' : 'location.background.option.android';

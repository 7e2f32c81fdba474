import { printAsync } from 'expo-print';
import { Share } from 'react-native';

/** iOS rejects when its dialog is closed without printing, which is no failure. */
export const printHtml = (html: string) =>
  printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });

export const shareText: ((message: string) => Promise<unknown>) | undefined = (message) =>
  Share.share({ message });

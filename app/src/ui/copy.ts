import { setStringAsync } from 'expo-clipboard';

import { toast } from './toast';

/** Puts text on the clipboard and says so. `what` names it: "Reply". */
export async function copyText(text: string, what: string) {
  if (await setStringAsync(text)) toast(`${what} copied`);
  else toast('Copying is blocked here. Select the text and copy it yourself.', 'negative');
}

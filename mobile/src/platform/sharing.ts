import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

/** Opens the share sheet, or copies the link in a browser that has none. */
export async function shareLink(message: string, url: string): Promise<'offered' | 'copied'> {
  try {
    // Android shares the message alone.
    await Share.share(
      Platform.OS === 'android' ? { message: `${message} ${url}` } : { message, url },
    );
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'offered';
    await copyText(url);
    return 'copied';
  }
  return 'offered';
}

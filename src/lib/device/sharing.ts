import { Linking, Platform, Share } from 'react-native';

export async function dial(phone: string): Promise<void> {
  await Linking.openURL(`tel:${phone}`);
}

export async function sendSms(phone: string, text: string): Promise<void> {
  await Linking.openURL(
    `sms:${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`,
  );
}

/** The app's own scheme needs no network, unlike wa.me. */
export async function sendWhatsApp(number: string, text: string): Promise<void> {
  await Linking.openURL(`whatsapp://send?phone=${number}&text=${encodeURIComponent(text)}`);
}

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}

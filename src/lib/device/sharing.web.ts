export async function dial(phone: string): Promise<void> {
  window.open(`tel:${phone}`, '_self');
}

export async function sendSms(phone: string, text: string): Promise<void> {
  // "?&" suits both Android and iOS.
  window.open(`sms:${phone}?&body=${encodeURIComponent(text)}`, '_self');
}

export async function sendWhatsApp(number: string, text: string): Promise<void> {
  window.open(`https://wa.me/${number}?text=${encodeURIComponent(text)}`, '_blank', 'noopener');
}

/** A desktop browser has no share sheet, so there the text goes to the clipboard. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (typeof navigator.share === 'function') {
    // It rejects when the user closes the sheet.
    await navigator.share({ text }).catch(() => undefined);
    return 'shared';
  }
  await navigator.clipboard.writeText(text);
  return 'copied';
}

import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';

// Android leaves a downloaded file's type blank, and the share sheet then offers few apps.
const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface PickedFile {
  name: string;
  size: number;
  /** What this platform's FormData takes. */
  part: unknown;
}

/** Null if the user backs out. Any file may be picked, because its content decides the format. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{ uri, name, size }] = await pick();
    return {
      name: name ?? '',
      size: size ?? 0,
      part: { uri, name: 'register', type: 'application/octet-stream' },
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export async function saveFile(name: string, file: Blob): Promise<void> {
  const url = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(file);
  });
  // The library's file provider covers only the app's internal cache.
  await Share.open({
    urls: [url.replace(/^data:[^;]*/, `data:${WORKBOOK_TYPE}`)],
    filenames: [name],
    type: WORKBOOK_TYPE,
    useInternalStorage: true,
    failOnCancel: false,
  });
}

export interface BucketAddress {
  /** The service's address with the bucket's name, and no credentials. */
  url: string;
  /** Empty, or a folder that ends with a slash. */
  folder: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** Left out, it is read from the host's name. */
  region?: string;
}

// Secret keys hold slashes, which the URL class would take for the start of the path.
const FORM =
  /^(https?:\/\/)([^:/@]+):(.+)@([^/@?#]+)\/([\w.-]+)((?:\/[\w.-]+)*)\/?(?:\?region=([\w-]+))?$/;

function decoded(text: string): string {
  return text.replace(/%([\da-f]{2})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
}

/** Null unless the text is `https://ACCESS_KEY:SECRET@HOST/BUCKET[/FOLDER][?region=NAME]`. */
export function readBucketAddress(text: string): BucketAddress | null {
  const [, protocol, keyId = '', secret = '', host, bucket, folder = '', region] =
    FORM.exec(text) ?? [];
  const url = `${protocol}${host}/${bucket}`;
  if (!protocol || !URL.canParse(url)) {
    return null;
  }
  return {
    url,
    folder: folder && `${folder.slice(1)}/`,
    accessKeyId: decoded(keyId),
    secretAccessKey: decoded(secret),
    region,
  };
}

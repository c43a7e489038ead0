// What is written down about a customer. A text field added here is checked, stored and answered by
// the server, and shown by the phone while it waits to be sent.
import { object, type InferType } from 'yup';
import { cleanText } from './cleanText';
import * as field from './fields';
import { parsePhone } from './phone';
import { name } from './routes/common';

export const detailsSchema = object({
  name,
  phone: field.phone.nullable(),
  address: field.longText.nullable(),
  id_number: field.text.nullable(),
  box_number: name,
  portal_username: field.text.nullable(),
  notes: field.longText.nullable(),
});

export type DetailsInput = InferType<typeof detailsSchema>;
export type CustomerDetails = Record<Exclude<keyof DetailsInput, 'id_number'>, string> & {
  id_number: string | null;
};

export const DETAIL_FIELDS = Object.keys(detailsSchema.fields) as (keyof CustomerDetails)[];

export function storedDetails(input: DetailsInput): CustomerDetails {
  return {
    name: cleanText(input.name),
    phone: parsePhone(input.phone ?? '') ?? '',
    address: input.address?.trim() ?? '',
    id_number: input.id_number?.trim() || null,
    box_number: cleanText(input.box_number),
    portal_username: input.portal_username?.trim() ?? '',
    notes: input.notes?.trim() ?? '',
  };
}

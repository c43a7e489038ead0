import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { failureOf } from '../../api/failure';
import type { FormControl } from '../../lib/formControl';
import { parseServerAddress } from '../../lib/serverAddress';
import { useDevice } from '../DeviceProvider';
import { useSchemaForm } from './useSchemaForm';

/** An address is kept only once our server has answered at it. */
export function useServerAddressForm(onDone: () => void): FormControl<{ address: string }> {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useSchemaForm(
    {
      initialValues: { address: device.address },
      schema: object(),
      toBody: ({ address }) => parseServerAddress(address),
      check: parsed => ('problem' in parsed ? { address: t(`server.${parsed.problem}`) } : {}),
      onDone,
    },
    async parsed => {
      try {
        await device.chooseServer((parsed as { address: string }).address);
        form.setPhase('done');
      } catch (thrown) {
        failureOf(thrown);
        form.setPhase('editing');
        form.formik.setFieldError('address', t('server.notFound'));
      }
    },
  );
  return form;
}

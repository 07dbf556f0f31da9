import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { watermarkFormSchema, type WatermarkFormValues, type WatermarkOptions } from '@/forms/watermarkForm';
import { useServices } from '@/hooks/common/useServices';
import { logError } from '@/utils/logError';

export interface WatermarkForm {
  control: Control<WatermarkFormValues>;
  values: WatermarkFormValues;
  /** The normalized values, or undefined while they break a rule. */
  validValues: WatermarkFormValues | undefined;
  setPurpose(purpose: string): void;
  /** Changes the preview only, while a slider moves. */
  previewOptions(change: Partial<WatermarkOptions>): void;
  /** Also remembers the options for the next export. */
  changeOptions(change: Partial<WatermarkOptions>): void;
}

export function useWatermarkForm(defaultValues: WatermarkFormValues): WatermarkForm {
  const { watermark } = useServices();
  const { control, getValues, setValue } = useForm({
    resolver: zodResolver(watermarkFormSchema),
    defaultValues,
    mode: 'onChange',
  });
  const [purpose, options] = useWatch({ control, name: ['purpose', 'options'] });
  const values = { purpose, options };
  const previewOptions: WatermarkForm['previewOptions'] = (change) =>
    setValue('options', { ...getValues('options'), ...change });

  return {
    control,
    values,
    validValues: watermarkFormSchema.safeParse(values).data,
    setPurpose: (text) => setValue('purpose', text, { shouldValidate: true }),
    previewOptions,
    changeOptions(change) {
      previewOptions(change);
      watermark.saveOptions(getValues('options')).catch((error) => logError('Remembering the export options', error));
    },
  };
}

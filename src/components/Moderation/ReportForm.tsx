import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useSendReport} from '../../hooks/useModeration';
import type {ReportCreate} from '../../types/api';
import {zReportReason} from '../../types/api/zod.gen';
import {NOTE_LIMIT, noteSchema} from '../../utils/textSchemas';
import {
  Chip,
  ChipGroup,
  FieldError,
  FormTextField,
  openSheet,
  Section,
  Sheet,
  showToast,
  SubmitButton,
  useSheetDraft,
  useSheetSubmit,
} from '../shared';

const reportFormSchema = z.object({reason: zReportReason, details: noteSchema});

interface ReportFormProps {
  /** Completes the title "Report …". */
  name: string;
  subject: Omit<ReportCreate, 'reason' | 'details'>;
  /** Offered once the report is sent. */
  onBlock?: () => void;
}

export function openReportForm(props: ReportFormProps): void {
  openSheet(<ReportForm {...props} />);
}

function ReportForm({name, subject, onBlock}: ReportFormProps) {
  const {t} = useTranslation();
  const {mutateAsync: sendReport} = useSendReport();
  const form = useForm<z.infer<typeof reportFormSchema>>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: {details: ''},
  });
  useSheetDraft(form, `report/${Object.values(subject).join('/')}`);
  const reason = useController({control: form.control, name: 'reason'});
  const reasonError = reason.fieldState.invalid
    ? t('moderation.form.reasonRequired')
    : undefined;
  const submitForm = useSheetSubmit(form, async values => {
    await sendReport({...subject, ...values, details: values.details || null});
    showToast({
      message: t('moderation.form.sent'),
      action: onBlock && {label: t('moderation.block'), onPress: onBlock},
    });
  });

  return (
    <Sheet
      title={t('moderation.form.title', {name})}
      subtitle={t('moderation.form.subtitle')}
      isDirty={form.formState.dirtyFields.details}
      footer={
        <SubmitButton
          label={t('moderation.form.submit')}
          formState={form.formState}
          onPress={submitForm}
        />
      }>
      <Section label={t('moderation.form.reason')}>
        <ChipGroup>
          {zReportReason.options.map(option => (
            <Chip
              key={option}
              label={t(`moderation.reasons.${option}`)}
              isSelected={reason.field.value === option}
              onPress={() => reason.field.onChange(option)}
            />
          ))}
        </ChipGroup>
        <FieldError message={reasonError} />
      </Section>
      <FormTextField
        control={form.control}
        name="details"
        label={t('moderation.form.details')}
        multiline
        characterLimit={NOTE_LIMIT}
      />
    </Sheet>
  );
}

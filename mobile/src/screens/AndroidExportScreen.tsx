import { AppError } from '@glowsmith/engine/errors/AppError';
import type { ExportFormat } from '@glowsmith/engine/export/exportFormats';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '~/atoms/Button';
import { Columns } from '~/components/Columns';
import { ErrorState } from '~/components/ErrorState';
import { LoadingState } from '~/components/LoadingState';
import { Screen } from '~/components/Screen';
import { Section } from '~/components/Section';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { useErrorText } from '~/hooks/useErrorText';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { exportMessages } from '~/locales/export';
import type { ExportRouteParams } from '~/navigation/routes/exportRoutes';
import type { RouteProps } from '~/navigation/RouteScreens';
import { type AndroidForm, FIELD_BY_ERROR_CODE } from '~/views/export/androidForm';
import { AppDetailsCard } from '~/views/export/AppDetailsCard';
import { SigningCard } from '~/views/export/SigningCard';
import { useAndroidExport, useInitialAndroidForm } from '~/views/export/useAndroidExport';

export function AndroidExportScreen({
  route,
}: RouteProps<ExportRouteParams, 'AndroidExport'>): ReactElement {
  const translate = useTranslator(exportMessages);
  const { format } = route.params;
  const { data: initialValues, error, refetch } = useInitialAndroidForm();
  if (initialValues) return <AndroidExportForm format={format} initialValues={initialValues} />;
  return (
    <Screen title={translate(format)}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}

function AndroidExportForm({
  format,
  initialValues,
}: {
  format: ExportFormat;
  initialValues: AndroidForm;
}): ReactElement {
  const translate = useTranslator(exportMessages);
  const getErrorText = useErrorText();
  const { showError } = useToast();
  const exportApp = useAndroidExport(format);
  const form = useForm({ defaultValues: initialValues, mode: 'onTouched' });
  const { isDirty, isSubmitting } = form.formState;
  useDiscardConfirmation(isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await exportApp(values);
      form.reset(values);
    } catch (error) {
      const fieldName = error instanceof AppError && FIELD_BY_ERROR_CODE[error.code];
      if (fieldName)
        form.setError(fieldName, { message: getErrorText(error) }, { shouldFocus: true });
      // On a small screen the field's own message may be out of sight.
      showError(error);
    }
  });

  return (
    <Screen
      isWide
      title={translate(format)}
      subtitle={translate(`${format}Summary`)}
      footer={
        <Button
          variant="primary"
          label={translate('buildAndShare')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Columns
        start={
          <Section title={translate('appSection')}>
            <AppDetailsCard control={form.control} />
          </Section>
        }
        end={
          <Section title={translate('signingSection')}>
            <SigningCard form={form} />
          </Section>
        }
      />
    </Screen>
  );
}

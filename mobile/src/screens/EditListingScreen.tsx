import { formatPriceInput } from '@glowsmith/engine/store/prices';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '~/atoms/Button';
import { Screen } from '~/components/Screen';
import { useToast } from '~/contexts/ToastContext';
import { useRefreshStore } from '~/hooks/store/storeQueries';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { useServerClient } from '~/hooks/useServerClient';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { storeMessages } from '~/locales/store';
import type { StoreRouteParams } from '~/navigation/routes/storeRoutes';
import type { RouteProps } from '~/navigation/RouteScreens';
import { ENDPOINTS } from '~/services/server/endpoints';
import type { ListingFormValues } from '~/views/store/ListingFields';
import { ListingFields } from '~/views/store/ListingFields';

export function EditListingScreen({
  route,
}: RouteProps<StoreRouteParams, 'EditListing'>): ReactElement {
  const translate = useTranslator(storeMessages);
  const translateCommon = useTranslator(commonMessages);
  const navigation = useNavigation();
  const client = useServerClient();
  const refreshStore = useRefreshStore();
  const { showError } = useToast();
  const { id, status, title, description, category, licence, priceCents } = route.params.listing;
  const { control, handleSubmit, formState } = useForm<ListingFormValues>({
    defaultValues: { title, description, category, licence, price: formatPriceInput(priceCents) },
  });
  useDiscardConfirmation(formState.isDirty && !formState.isSubmitting);

  async function saveListing(fields: ListingFormValues): Promise<void> {
    await client.send({
      method: 'PATCH',
      url: ENDPOINTS.listing(id),
      data: { ...fields, status: 'published' },
    });
    await refreshStore();
    navigation.goBack();
  }

  return (
    <Screen
      title={translate('editListing')}
      footer={
        <Button
          variant="primary"
          label={status === 'draft' ? translate('publish') : translateCommon('save')}
          isBusy={formState.isSubmitting}
          onPress={handleSubmit((fields) => saveListing(fields).catch(showError))}
        />
      }
    >
      <ListingFields control={control} />
    </Screen>
  );
}

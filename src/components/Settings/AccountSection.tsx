import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {BlockedUsersRow} from '../Moderation/BlockedUsersRow';
import {PlanRow} from '../Pro/PlanRow';
import {useStoreSubscription} from '../Pro/useStoreSubscription';
import {ListRow, SectionLabel} from '../shared';
import {SignOutRow} from './SignOutRow';
import {AppearanceRow} from './AppearanceRow';

export function AccountSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const subscription = useStoreSubscription();

  return (
    <>
      <SectionLabel isInset label={t('settings.account.title')} />
      <PlanRow />
      {subscription && (
        <ListRow
          title={t('pro.active.manage')}
          subtitle={subscription.openInStore ? undefined : subscription.hint}
          icon="credit-card-outline"
          onPress={subscription.openInStore}
        />
      )}
      <AppearanceRow />
      <BlockedUsersRow />
      <SignOutRow />
      <ListRow
        isDestructive
        title={t('settings.deletion.title')}
        icon="trash-can-outline"
        trailing={null}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}

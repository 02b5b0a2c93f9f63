import { useNavigation } from '@react-navigation/native';
import { useGetPolicyQuery } from '../../api/generated/api';
import { joinTexts } from '../../utils/joinTexts';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import { getTransactionIcon } from './transactionIcon';

const HOME_COUNTRY_CODE = 'NL';

export default function TransactionLocation({ transaction }) {
  const navigation = useNavigation();
  const { address, city, countryCode, locationId, service } = transaction;
  const { currentData: policy } = useGetPolicyQuery();
  const canOpenLocation =
    locationId !== null &&
    policy?.services.includes(service) &&
    policy.countryCodes.includes(countryCode);

  const area = joinTexts(
    [city, countryCode !== HOME_COUNTRY_CODE && countryCode],
    ', ',
  );
  const [title, subtitle] = [address, area].filter(Boolean);
  if (!title) {
    return null;
  }

  return (
    <Card>
      <ListRow
        icon="map-marker-outline"
        tone={getTransactionIcon(transaction).tone}
        title={title}
        subtitle={subtitle}
        hasChevron={canOpenLocation}
        onPress={
          canOpenLocation
            ? () => navigation.navigate('LocationDetail', { locationId })
            : undefined
        }
      />
    </Card>
  );
}

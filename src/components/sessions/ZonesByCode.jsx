import { useTranslation } from 'react-i18next';
import { useListZonesByCodeQuery } from '../../api/generated/api';
import EmptyState from '../common/EmptyState';
import ListSkeleton from '../common/ListSkeleton';
import QueryState from '../common/QueryState';
import ZoneList from './ZoneList';

export default function ZonesByCode({ code }) {
  const { t } = useTranslation('sessions');
  const query = useListZonesByCodeQuery({ code });

  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={1} />}>
      {({ items }) =>
        items.length > 0 ? (
          <ZoneList zones={items} />
        ) : (
          <EmptyState
            isCompact
            icon="sign-direction"
            tone="park"
            title={t('zones.unknownCodeTitle', { code })}
            message={t('zones.unknownCode')}
          />
        )
      }
    </QueryState>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useListCompanyUsersQuery } from '../../api/generated/api';
import { SIZE } from '../../config/theme';
import { MAX_NAME_LENGTH } from '../../utils/accountSchemas';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import EmptyState from '../common/EmptyState';
import QueryState from '../common/QueryState';
import RadioRow from '../common/RadioRow';
import TextField from '../common/TextField';

const SEARCH_DEBOUNCE_MS = 250;

export default function DriverList({ selectedId, getDriverName, onSelect }) {
  const { t } = useTranslation('account');
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const query = useListCompanyUsersQuery(
    { search },
    { refetchOnMountOrArgChange: true },
  );

  const renderDrivers = ({ items, nextCursor }) => (
    <View role="radiogroup" style={styles.rows}>
      {items.map(driver => (
        <RadioRow
          key={driver.id}
          leading={<Avatar user={driver} />}
          title={getDriverName(driver)}
          subtitle={
            driver.isActive ? driver.email : t('driverPicker.deactivated')
          }
          isSelected={driver.id === selectedId}
          disabled={!driver.isActive}
          onPress={() => onSelect(driver)}
        />
      ))}
      {items.length === 0 && (
        <EmptyState
          isCompact
          icon="account-search-outline"
          title={t('driverPicker.emptyTitle')}
          message={t('driverPicker.emptyMessage')}
        />
      )}
      {nextCursor && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('driverPicker.more')}
        </AppText>
      )}
    </View>
  );

  return (
    <>
      <TextField
        label={t('driverPicker.search')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <View style={styles.results}>
        <QueryState query={query}>{renderDrivers}</QueryState>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the search field from moving while the number of results changes.
  results: { minHeight: 270 },
  rows: { marginHorizontal: -SIZE.screenPadding },
});

import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import ClaimForm from '../../components/claims/ClaimForm';
import { selectDraft } from '../../store/slices/claimDraftsSlice';

/** Closes when its draft is gone, because it was submitted or deleted. */
export default function ClaimFormScreen({ navigation, route }) {
  const draft = useSelector(state => selectDraft(state, route.params.draftId));
  // Keeps the form on screen during the closing animation.
  const [lastDraft, setLastDraft] = useState(draft);
  if (draft && draft !== lastDraft) {
    setLastDraft(draft);
  }

  useEffect(() => {
    if (!draft) {
      navigation.popTo('Tabs', { screen: 'Expenses' });
    }
  }, [draft, navigation]);

  return lastDraft && <ClaimForm draft={lastDraft} />;
}

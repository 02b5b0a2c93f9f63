import { ScrollView, useWindowDimensions } from 'react-native';
import Notice from '../common/Notice';

const MAX_WINDOW_HEIGHT_FRACTION = 0.25;

/** A Notice for a pinned footer. With large text it scrolls, so that the buttons stay on screen. */
export default function FooterNotice(noticeProps) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;

  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      style={{ maxHeight }}
    >
      <Notice {...noticeProps} />
    </ScrollView>
  );
}

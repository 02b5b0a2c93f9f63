import { memo } from 'react';
import ClusterMarker from './ClusterMarker';
import DotMarker from './DotMarker';
import LocationMarker from './LocationMarker';

/** Takes primitive props and a stable `onPress`, so a reply re-renders only the markers it changes. */
function MapMarker({
  id,
  variant,
  icon,
  tone,
  label,
  otherCount,
  onPress,
  ...pointProps
}) {
  const markerProps = { ...pointProps, onPress: () => onPress(id) };

  if (variant !== 'full') {
    return (
      <DotMarker tone={tone} isDimmed={variant === 'dimmed'} {...markerProps} />
    );
  }
  if (!icon) {
    return <ClusterMarker label={label} {...markerProps} />;
  }
  return (
    <LocationMarker
      icon={icon}
      tone={tone}
      label={label}
      otherCount={otherCount}
      {...markerProps}
    />
  );
}

export default memo(MapMarker);

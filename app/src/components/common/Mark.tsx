import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { mark } from '../../theme/mark';
import { colors } from '../../theme/tokens';
import { Gradient } from './Gradient';

export function Mark() {
  return (
    <View aria-hidden className="overflow-hidden" style={{ borderRadius: mark.cornerRadius }}>
      <Gradient />
      <Svg width={mark.size} height={mark.size} style={{ position: 'relative' }}>
        {mark.chevrons.map(({ path, opacity }) => (
          <Path
            key={path}
            d={path}
            opacity={opacity}
            fill="none"
            stroke={colors.white}
            strokeWidth={mark.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

import type { Role } from 'react-native';

/** iOS and Android activate a focused control from a keyboard whatever its role. */
export const getSpaceKeyProps: (role: Role, onPress: () => void) => object = () => ({});

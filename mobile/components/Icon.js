import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useColours } from '../src/theme';

const Icon = ({ name, size = 20, tone = 'ink' }) => (
    <Ionicons name={name} size={size} color={useColours()[tone]} aria-hidden />
);

export default Icon;

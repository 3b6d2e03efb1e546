import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '../src/theme';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import RowGroup from './RowGroup';
import Tap from './Tap';

/** `stats` of `{label, value, tone?, onPress?}` side by side. Three or more are centred, each over its label. */
const StatStrip = ({ stats, size = 'heading' }) => {
    const isTight = stats.length > 2;
    return (
        <RowGroup across>
            {stats.map(({ label, value, tone, onPress }) => {
                const Cell = onPress ? Tap : View;
                return (
                    <Cell
                        key={label}
                        accessible
                        role={onPress ? 'button' : 'group'}
                        aria-label={`${label} ${value}`}
                        onPress={onPress}
                        style={[styles.cell, isTight && styles.tight]}
                    >
                        <Column fill gap={2} style={isTight && styles.valueFirst}>
                            <AppText size={isTight ? 'tiny' : 'caps'} tone="faint" fits centred={isTight}>
                                {label}
                            </AppText>
                            <AppText size={size} tone={tone} centred={isTight} fits>
                                {value}
                            </AppText>
                        </Column>
                        {onPress && !isTight && <Icon name="chevron-forward" size={18} tone="faint" />}
                    </Cell>
                );
            })}
        </RowGroup>
    );
};

const styles = StyleSheet.create({
    cell: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: GUTTER,
        paddingRight: 10,
        paddingVertical: GAP,
    },
    tight: { paddingLeft: 4, paddingRight: 4, paddingVertical: 10, alignItems: 'flex-start' },
    valueFirst: { flexDirection: 'column-reverse' },
});

export default StatStrip;

import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../src/hooks/useAnnouncement';
import { copyText } from '../src/services/clipboard';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Tap from './Tap';

const TICK_MS = 2000;

/** A labelled value that one tap copies. */
const CopyValue = ({ label, value, fill }) => {
    const [isCopied, setCopied] = useState(false);
    useAnnouncement(isCopied && `${label} copied`);
    useEffect(() => {
        const timer = isCopied && setTimeout(() => setCopied(false), TICK_MS);
        return () => clearTimeout(timer);
    }, [isCopied]);

    const copy = () => {
        copyText(value);
        setCopied(true);
    };

    return (
        <Tap label={`Copy ${label.toLowerCase()}, ${value}`} onPress={copy} style={[styles.cell, fill && styles.fill]}>
            <Column fill>
                <AppText size="tiny" fits={fill} tone={isCopied ? 'green' : 'faint'}>
                    {isCopied ? 'Copied' : label}
                </AppText>
                <AppText size="bold" fits={fill}>
                    {value}
                </AppText>
            </Column>
            <Icon name={isCopied ? 'checkmark' : 'copy-outline'} tone={isCopied ? 'green' : 'blue'} />
        </Tap>
    );
};

const styles = StyleSheet.create({
    cell: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 14, paddingRight: 12, paddingVertical: 9 },
    fill: { flex: 1 },
});

export default CopyValue;

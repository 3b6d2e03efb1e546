import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import IconTile from './IconTile';

/** Says why there is nothing here. Its children are the buttons for the next step. */
const EmptyState = ({ icon, tone, picture, title, text, children }) => (
    <Card>
        {picture}
        <Column centred gap={6} style={styles.words}>
            {icon && <IconTile icon={icon} tone={tone} size={64} />}
            <AppText size={picture ? 'heading' : 'subheading'} role="heading" centred style={styles.title}>
                {title}
            </AppText>
            {Boolean(text) && (
                <AppText tone="second" centred>
                    {text}
                </AppText>
            )}
        </Column>
        {children}
    </Card>
);

const styles = StyleSheet.create({
    words: { paddingVertical: 8 },
    title: { marginTop: 4 },
});

export default EmptyState;

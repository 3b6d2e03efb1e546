import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import CopyValue from '../../components/CopyValue';
import Hero from '../../components/Hero';
import Sheet from '../../components/Sheet';
import Tap from '../../components/Tap';
import { joiningLink, shareJoiningLink } from '../../src/services/share';
import { useIsNarrow } from '../../src/hooks/useIsNarrow';
import { brand, GAP, radius } from '../../src/theme';

// Black on white in both themes, which is what cameras read best.
const Code = ({ club, size }) => (
    <View aria-hidden style={[styles.paper, { padding: size / 9 }]}>
        <QRCode value={joiningLink(club)} size={size} />
    </View>
);

const JoiningCard = ({ club }) => {
    const [isEnlarged, setEnlarged] = useState(false);
    const isNarrow = useIsNarrow();
    return (
        <>
            <Hero style={styles.card}>
                <Tap label="Enlarge the QR code" onPress={() => setEnlarged(true)}>
                    <Code club={club} size={isNarrow ? 84 : 100} />
                </Tap>
                <Column fill gap={8}>
                    <Column>
                        <AppText size="caps" tone="onColour">
                            Joining code
                        </AppText>
                        <AppText size={isNarrow ? 'subheading' : 'heading'} tone="onColour" fits>
                            {club.joinCode}
                        </AppText>
                        <AppText size="small" tone="onColour">
                            Scan to ask to join
                        </AppText>
                    </Column>
                    <Button
                        kind="heroMain"
                        icon="share-outline"
                        title="Share link"
                        onPress={() => shareJoiningLink(club)}
                    />
                </Column>
            </Hero>
            {isEnlarged && (
                <Sheet
                    title={`Join ${club.name}`}
                    subtitle="The club approves each person who asks"
                    onClose={() => setEnlarged(false)}
                >
                    <Code club={club} size={216} />
                    <Card flush>
                        <CopyValue label="Joining link" value={joiningLink(club)} />
                    </Card>
                </Sheet>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: GAP },
    paper: { alignSelf: 'center', borderRadius: radius.field, backgroundColor: brand.white },
});

export default JoiningCard;

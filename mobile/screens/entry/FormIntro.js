import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import LogoMark from '../../components/LogoMark';
import Row from '../../components/Row';

/** What a short form is for, beside an `icon` or the logo. */
const FormIntro = ({ icon, title, text }) => (
    <Row gap={14} style={styles.intro}>
        {icon ? <IconTile icon={icon} size={56} /> : <LogoMark size={56} />}
        <Column fill gap={2}>
            <AppText size="heading" role="heading">
                {title}
            </AppText>
            <AppText size="small" tone="second">
                {text}
            </AppText>
        </Column>
    </Row>
);

const styles = StyleSheet.create({
    intro: { paddingVertical: 8 },
});

export default FormIntro;

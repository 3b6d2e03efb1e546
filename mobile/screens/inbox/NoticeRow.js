import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import { useClubScope } from '../../src/context/MembershipContext';
import { GAP } from '../../src/theme';
import { kindOf } from '../../src/utils/noticeKinds';
import DamagePhoto from '../fleet/DamagePhoto';

const NoticeRow = ({ notice, isNew }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const { icon, tone, open } = kindOf(notice);
    return (
        <Card edge={isNew && 'blue'} onPress={open && (() => open(navigation, notice))}>
            <Row top gap={GAP}>
                <IconTile icon={icon} tone={notice.severity === 'unsafe' ? 'red' : tone} />
                <Column fill gap={3}>
                    <AppText size="strong">{notice.title}</AppText>
                    <AppText size="small" tone="second">
                        {notice.body}
                    </AppText>
                    <AppText size="tiny" tone={isNew ? 'blue' : 'faint'}>
                        {(isNew ? 'New · ' : '') + time.recently(notice.createdAt)}
                    </AppText>
                </Column>
                {Boolean(notice.damageId) && <DamagePhoto damageId={notice.damageId} style={styles.photo} />}
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    photo: { width: 64, height: 64 },
});

export default NoticeRow;

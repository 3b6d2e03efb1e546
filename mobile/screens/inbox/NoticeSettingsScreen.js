import { Linking } from 'react-native';
import { may } from '../../../rules/permissions';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Heading from '../../components/Heading';
import InlineNotice from '../../components/InlineNotice';
import Loaded from '../../components/Loaded';
import RowGroup from '../../components/RowGroup';
import SavedSwitchRow from '../../components/SavedSwitchRow';
import Screen from '../../components/Screen';
import { useMembership } from '../../src/context/MembershipContext';
import { useMuteTopic, useNoticeSettings } from '../../src/hooks/notices';
import { usePushStanding } from '../../src/hooks/push';
import { TOPIC_WORDS } from '../../src/utils/topicWords';

const PUSH_WARNINGS = {
    refused: {
        tone: 'amber',
        title: 'This phone is blocking notifications',
        text: 'You could miss a cancelled outing.',
        action: <Button kind="link" compact title="Open the phone's settings" onPress={() => Linking.openSettings()} />,
    },
    absent: {
        title: 'This app has no push notifications',
        text: 'Look in your inbox and your e-mail before you set out.',
    },
};

const NoticeSettingsScreen = () => {
    const membership = useMembership();
    const settings = useNoticeSettings();
    const mute = useMuteTopic();
    const warning = PUSH_WARNINGS[usePushStanding()];
    const topics = Object.entries(TOPIC_WORDS).filter(
        ([, { needs }]) => needs?.some((action) => may(membership, action)) ?? true,
    );

    return (
        <Screen title="Notifications" actions={null} refreshedAt={settings.dataUpdatedAt}>
            {warning && <InlineNotice icon="notifications-off" {...warning} />}
            <Heading title="Tell me about" />
            <Loaded query={settings} skeleton={[470]}>
                {({ mutedTopics }) => (
                    <RowGroup>
                        {topics.map(([topic, { needs, ...row }]) => (
                            <SavedSwitchRow
                                key={topic}
                                {...row}
                                value={!mutedTopics.includes(topic)}
                                onSave={(isOn) => mute.mutateAsync({ topic, muted: !isOn })}
                            />
                        ))}
                    </RowGroup>
                )}
            </Loaded>
            <AppText size="small" tone="faint" centred>
                Turning one off stops its notifications and e-mails from all your clubs. Your inbox still keeps
                everything.
            </AppText>
        </Screen>
    );
};

export default NoticeSettingsScreen;

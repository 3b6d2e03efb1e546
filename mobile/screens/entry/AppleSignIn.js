import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import Fault from '../../components/Fault';
import Row from '../../components/Row';
import { useAppleSignIn } from '../../src/hooks/account';

const line = (
    <Column fill>
        <Divider />
    </Column>
);

const AppleSignIn = () => {
    const signIn = useAppleSignIn();
    const [error, setError] = useState(null);
    if (!signIn) return null;

    const press = () => {
        setError(null);
        return signIn().catch(setError);
    };

    return (
        <>
            <Button kind="ink" icon="logo-apple" title="Sign in with Apple" onPress={press} />
            <Fault error={error} />
            <Row gap={12} aria-hidden>
                {line}
                <AppText size="small" tone="faint">
                    or
                </AppText>
                {line}
            </Row>
        </>
    );
};

export default AppleSignIn;

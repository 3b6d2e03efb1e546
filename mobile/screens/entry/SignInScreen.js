import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { credentials } from '../../../rules/accounts';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Field from '../../components/Field';
import InlineNotice from '../../components/InlineNotice';
import LogoMark from '../../components/LogoMark';
import Row from '../../components/Row';
import SubmitButton from '../../components/SubmitButton';
import { signIn, useHasLapsed } from '../../src/hooks/account';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { GUTTER, themedStyles } from '../../src/theme';
import StartLine from './StartLine';

const SignInScreen = () => {
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    const password = useRef(null);
    const form = useSchemaForm({ schema: credentials, initialValues: { email: '', password: '' }, onSubmit: signIn });

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: bottom }}
            >
                <StartLine />
                <Column gap={GUTTER} style={styles.form}>
                    <Row gap={14}>
                        <LogoMark />
                        <Column fill>
                            <AppText size="display" role="heading">
                                Stakeboat
                            </AppText>
                            <AppText tone="second">Your club, ready to row.</AppText>
                        </Column>
                    </Row>
                    {useHasLapsed() && (
                        <InlineNotice
                            isNews
                            title="You were signed out"
                            text="Anything that was waiting will be sent once you sign in again."
                        />
                    )}
                    <Field
                        label="E-mail"
                        icon="mail-outline"
                        inputMode="email"
                        autoComplete="email"
                        autoCapitalize="none"
                        autoCorrect={false}
                        enterKeyHint="next"
                        onSubmitEditing={() => password.current.focus()}
                        {...bindField(form, 'email')}
                    />
                    <Field
                        ref={password}
                        secret
                        label="Password"
                        icon="lock-closed-outline"
                        autoComplete="current-password"
                        enterKeyHint="go"
                        onSubmitEditing={form.submitForm}
                        {...bindField(form, 'password')}
                    />
                    <SubmitButton form={form} title="Sign in" />
                </Column>
            </ScrollView>
        </KeyboardAvoidingView>
    );
};

const useStyles = themedStyles((colours) => ({
    screen: { flex: 1, backgroundColor: colours.page },
    form: { padding: 24 },
}));

export default SignInScreen;

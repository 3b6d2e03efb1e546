import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { credentials } from '../../../rules/accounts';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Field from '../../components/Field';
import LogoMark from '../../components/LogoMark';
import Row from '../../components/Row';
import SubmitButton from '../../components/SubmitButton';
import { signIn, useHasLapsed } from '../../src/hooks/account';
import { useOpenedLink } from '../../src/hooks/memberships';
import { useIsTyping } from '../../src/hooks/useIsTyping';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { GAP, themedStyles } from '../../src/theme';
import AppleSignIn from './AppleSignIn';
import EmailField from './EmailField';
import SignInReason from './SignInReason';
import StartLine from './StartLine';

const SignInScreen = ({ navigation }) => {
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    const isTyping = useIsTyping();
    const link = useOpenedLink();
    const hasReason = useHasLapsed() || link !== null;
    const scroller = useRef(null);
    const password = useRef(null);
    const form = useSchemaForm({ schema: credentials, initialValues: { email: '', password: '' }, onSubmit: signIn });

    // The keyboard leaves room for just the two fields and their button, which end the screen meanwhile.
    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.screen, isTyping && { paddingTop: top }]}>
            <ScrollView
                ref={scroller}
                bounces={false}
                keyboardShouldPersistTaps="handled"
                onLayout={() => isTyping && scroller.current.scrollToEnd()}
                contentContainerStyle={!isTyping && { paddingBottom: bottom }}
            >
                {!isTyping && <StartLine isCrowded={hasReason} />}
                <Column gap={GAP} style={styles.form}>
                    <Row gap={14} style={styles.name}>
                        <LogoMark />
                        <Column fill>
                            <AppText size="display" role="heading">
                                Stakeboat
                            </AppText>
                            <AppText tone="second">Your club, ready to row.</AppText>
                        </Column>
                    </Row>
                    {hasReason && <SignInReason link={link} />}
                    <AppleSignIn />
                    <EmailField
                        enterKeyHint="next"
                        submitBehavior="submit"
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
                    <Button
                        kind="link"
                        title="Forgot password?"
                        onPress={() => navigation.navigate('LostPassword', { email: form.values.email })}
                        style={styles.forgot}
                    />
                    <SubmitButton form={form} title="Sign in" />
                    {!isTyping && (
                        <Row wrap gap={2} style={styles.newcomer}>
                            <AppText tone="second">New here?</AppText>
                            <Button
                                kind="link"
                                title="Create account"
                                onPress={() => navigation.navigate('CreateAccount', { email: form.values.email })}
                            />
                        </Row>
                    )}
                </Column>
            </ScrollView>
        </KeyboardAvoidingView>
    );
};

const useStyles = themedStyles((colours) => ({
    screen: { flex: 1, backgroundColor: colours.page },
    form: { padding: 24, paddingBottom: GAP },
    name: { marginBottom: 8 },
    forgot: { alignSelf: 'flex-end', marginVertical: -8 },
    newcomer: { justifyContent: 'center' },
}));

export default SignInScreen;

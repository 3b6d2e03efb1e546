import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { useClubScope, useMay } from '../../src/context/MembershipContext';
import { useNews } from '../../src/hooks/news';

const SHOWN = 3;

const LatestNews = () => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const mayPost = useMay('news.post');
    const posts = useNews().data;
    if (!posts) return null;

    const seeAll = { title: 'See all', label: 'See all news', onPress: () => navigation.navigate('News') };
    return (
        <>
            <Heading title="Club news" action={posts.length > 0 && seeAll} />
            <RowGroup>
                {posts.slice(0, SHOWN).map(({ id, title, authorName, createdAt }) => (
                    <ListRow
                        key={id}
                        icon="megaphone-outline"
                        title={title}
                        detail={`${authorName} · ${time.recently(createdAt)}`}
                        onPress={() => navigation.navigate('NewsPost', { newsId: id })}
                    />
                ))}
                {posts.length === 0 && (
                    <ListRow
                        icon="megaphone-outline"
                        tone="second"
                        title="No news yet"
                        detail={mayPost ? 'Say hello to your members' : 'You are told when the club posts'}
                        trailing={
                            mayPost && (
                                <Button
                                    compact
                                    kind="plain"
                                    title="Post"
                                    label="Post news"
                                    onPress={() => navigation.navigate('NewsEditor')}
                                />
                            )
                        }
                    />
                )}
            </RowGroup>
        </>
    );
};

export default LatestNews;

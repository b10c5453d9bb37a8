import { useRef } from "react";

const NEAR_END = 48;

/** Keeps a ScrollView at its end as it grows, unless the reader has scrolled back. */
export const useFollowEnd = () => {
    const ref = useRef(null);
    const held = useRef({ isFollowing: true, offset: 0 }).current;

    const follow = () => {
        if (held.isFollowing) ref.current?.scrollToEnd({ animated: false });
    };

    const onScroll = ({ nativeEvent }) => {
        const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
        const below =
            contentSize.height - layoutMeasurement.height - contentOffset.y;
        held.isFollowing =
            below < NEAR_END ||
            (held.isFollowing && contentOffset.y >= held.offset);
        held.offset = contentOffset.y;
    };

    return {
        props: {
            ref,
            onScroll,
            scrollEventThrottle: 16,
            onContentSizeChange: follow,
            onLayout: follow,
        },
        goToEnd: () => {
            held.isFollowing = true;
            follow();
        },
    };
};

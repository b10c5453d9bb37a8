import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAgeing } from "../../Api/balances";
import QueryView from "../../Components/QueryView";
import Section from "../../Components/Section";
import Buckets from "./Buckets";

const AgeingSection = ({ side, currency, control }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useAgeing();
    const ageing = query.data?.items.find(
        it => it.side === side && it.currency === currency,
    );
    return (
        <Section
            title={t(`balances.ageing.${side}`)}
            hint={t(`balances.owedIn.${side}`, { currency })}
            control={control}
        >
            <QueryView
                compact
                notice={false}
                query={query}
                isEmpty={() => !ageing}
                empty={{
                    icon: "check",
                    tone: "green",
                    title: t(`balances.nothing.${side}`, { currency }),
                }}
            >
                {() => (
                    <Buckets
                        ageing={ageing}
                        onOpen={bucket =>
                            navigation.navigate("AgeingBucket", {
                                side,
                                currency,
                                bucket,
                            })
                        }
                    />
                )}
            </QueryView>
        </Section>
    );
};

export default AgeingSection;

import { StyleSheet } from "react-native";
import { useCompaniesQuery } from "../../Api/companies";
import Card from "../../Components/Card";
import LinkCompanyForm from "../../Components/LinkCompanyForm";
import QueryView from "../../Components/QueryView";
import ScrollBody from "../../Components/ScrollBody";
import { layout } from "../../Config/theme";

/** Stands in for any screen that needs a company while there is none. */
const NoCompany = () => (
    <ScrollBody style={styles.body}>
        <QueryView query={useCompaniesQuery()}>
            {() => (
                <Card>
                    <LinkCompanyForm isFirst />
                </Card>
            )}
        </QueryView>
    </ScrollBody>
);

export default NoCompany;

const styles = StyleSheet.create({ body: { maxWidth: layout.sheetWidth } });

// A member's alert settings, material rules and balance watches in the active company.
// Changes are not queued: the server evaluates each one, and may refuse it.
import { api, companyPath } from "./client";
import { useActiveCompany } from "./companies";
import { refreshMaterials } from "./materials";
import { refreshNotifications } from "./notifications";
import {
    companyAllQuery,
    companyQuery,
    prefetch,
    useCompanyAll,
    useCompanyQuery,
} from "./queries";
import { queryClient } from "./queryClient";

const SETTINGS = "/alert-settings";
const RULES = "/material-rules";
const WATCHES = "/watches";
const PARTY_CHOICES = 20;

export const useAlertSettings = () => useCompanyQuery(SETTINGS);
export const useMaterialRules = () => useCompanyAll(RULES);
export const useWatches = () => useCompanyAll(WATCHES);

export const usePartyChoices = q =>
    useCompanyQuery(
        "/parties",
        { q, limit: PARTY_CHOICES },
        { keepPrevious: true },
    );

export const fetchPreferencesAhead = ({ id, isPremium }) =>
    Promise.all([
        prefetch(companyQuery(id, SETTINGS)),
        prefetch(companyAllQuery(id, RULES)),
        isPremium && prefetch(companyAllQuery(id, WATCHES)),
    ]);

/** Shows a saved change even if the refresh after it fails. */
const store = async ({ queryKey }, update) => {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, update);
};

const replacing = (key, id, saved) => list => {
    if (!list) return undefined;
    const old = list.items.find(item => item[key] === id);
    const others = list.items.filter(item => item !== old);
    return {
        ...list,
        items: saved ? [...others, { ...old, ...saved }] : others,
    };
};

export const usePreferenceChanges = () => {
    const companyId = useActiveCompany().id;
    const pathOf = (path, id) =>
        companyPath(companyId, `${path}/${encodeURIComponent(id)}`);

    // Thresholds also decide the materials' pills and counts. This takes in the rules' list.
    const refreshStock = () => {
        refreshMaterials(companyId);
        refreshNotifications();
    };

    const storeWatch = (partyId, watch) =>
        store(
            companyAllQuery(companyId, WATCHES),
            replacing("partyId", partyId, watch),
        );

    return {
        saveSettings: async settings => {
            const saved = await api.put(
                companyPath(companyId, SETTINGS),
                settings,
            );
            await store(companyQuery(companyId, SETTINGS), saved);
            refreshStock();
        },
        saveRule: async ({ materialId, ...changes }) => {
            const rule = await api.patch(pathOf(RULES, materialId), changes);
            const kept = rule.muted || rule.minimum !== null ? rule : null;
            await store(
                companyAllQuery(companyId, RULES),
                replacing("materialId", materialId, kept),
            );
            refreshStock();
        },
        saveWatch: async ({ partyId, ...options }) =>
            storeWatch(
                partyId,
                await api.put(pathOf(WATCHES, partyId), options),
            ),
        removeWatch: async partyId => {
            await api.delete(pathOf(WATCHES, partyId));
            await storeWatch(partyId, null);
        },
    };
};

// Hourly limits. They live in the database, so that they hold across restarts and servers.
import ipaddr from "ipaddr.js";
import { HOUR, toTimestamp } from "../../core/days.js";
import { ApiError } from "../errors.js";
import { hashSecret } from "./secrets.js";

/** An IPv6 subscriber has a whole /64 to pick addresses from. */
export const networkOf = address => {
    if (!ipaddr.isValid(address)) return String(address);
    const parsed = ipaddr.process(address);
    return String(parsed.kind() === "ipv6" ? parsed.parts.slice(0, 4) : parsed);
};

const lockRecentTimes = async (trx, keyHash, now) => {
    const { times } = await trx
        .insertInto("throttles")
        .values({ keyHash, times: "[]", expiresAt: toTimestamp(now + HOUR) })
        .onConflict(it => it.column("keyHash").doUpdateSet({ keyHash }))
        .returning("times")
        .executeTakeFirstOrThrow();
    return JSON.parse(times).filter(time => time > now - HOUR);
};

const saveTimes = (trx, keyHash, times, now) =>
    trx
        .updateTable("throttles")
        .set({
            times: JSON.stringify(times),
            expiresAt: toTimestamp(Math.max(now, ...times) + HOUR),
        })
        .where("keyHash", "=", keyHash)
        .execute();

/**
 * Refuses when any of `limits`, as `[key, most an hour]`, is used up. Otherwise gives a
 * function that counts this attempt against all of them.
 */
export const throttle = async (trx, limits, now) => {
    const counters = [];
    for (const [key, most] of limits) {
        const keyHash = hashSecret(key);
        const times = await lockRecentTimes(trx, keyHash, now);
        if (times.length >= most) {
            const seconds = Math.ceil((times[0] + HOUR - now) / 1000);
            throw new ApiError(
                429,
                "too_many_requests",
                `Too many tries. Try again in ${Math.ceil(seconds / 60)} min.`,
                { retryAfter: seconds },
                seconds,
            );
        }
        counters.push({ keyHash, times });
    }
    return async () => {
        for (const { keyHash, times } of counters) {
            await saveTimes(trx, keyHash, [...times, now], now);
        }
    };
};

/** Takes back the attempt that was counted against `key` at `now`. */
export const uncount = async (trx, key, now) => {
    const keyHash = hashSecret(key);
    const times = await lockRecentTimes(trx, keyHash, now);
    const attempt = times.indexOf(now);
    await saveTimes(
        trx,
        keyHash,
        times.filter((_, at) => at !== attempt),
        now,
    );
};

import { noop } from "es-toolkit/function";
import { isEqual } from "es-toolkit/predicate";
import { AppError } from "@/domain/errors";
import { roundTrip } from "./lanes";

/** One launch's way to the server, on which requests hang or repeat and replies are lost. */
export function createNetwork(world, device, { requests, replies }) {
  const { server, images } = world;
  const listeners = new Set<() => void>();

  const request = (effect) =>
    roundTrip(requests, replies, async () => {
      if (device.offline) throw new AppError("offline");
      if (world.mishap()) await effect();
      const reply = await effect();
      if (world.mishap()) throw new AppError("offline");
      return reply;
    });

  /** A listener hears at once, and then only when the schedule says, so it is often far behind. */
  function listen(read, onChange) {
    let last;
    const hear = () =>
      request(read).then((latest) => {
        if (listeners.has(hear) && !isEqual(latest, last)) onChange((last = latest));
      }, noop);
    listeners.add(hear);
    void hear();
    return () => listeners.delete(hear);
  }

  async function find(person, { collection, where }) {
    if (person.storeIds.length === 0) throw new AppError("not-found");
    const matches = (record) => where.every(([field, , value]) => record[field] === value);
    return (await server.all(collection)).filter(matches);
  }

  function transportFor(person) {
    const transport = server.transportFor(person);
    return {
      ready: () => request(transport.ready),
      diagnose: (unit) => request(() => transport.diagnose(unit)),
      refreshToken: () =>
        request(async () => {
          await transport.refreshToken();
          device.tokenExpired = false;
        }),
      commit: (writes) =>
        request(async () => {
          const taken = !device.tokenExpired && (await transport.commit(writes));
          if (taken) world.arrivals.push({ device, writes });
          return taken;
        }),
    };
  }

  return {
    ...{ listen, transportFor },
    catchUp: () => listeners.forEach((hear) => hear()),
    read: (person, query) => request(() => find(person, query)),
    watch(person, query, onRecords) {
      if (query.storeIds.length > 0) return listen(() => find(person, query), onRecords);
      onRecords([]);
      return noop;
    },
    mediaStore: {
      put: (_type, _ownerId, { name, uri }) => request(() => images.set(name, uri) && name),
      url: (key) => request(() => images.get(key) ?? Promise.reject(new Error("No such image"))),
      remove: (key) => request(() => images.delete(key)),
    },
  };
}

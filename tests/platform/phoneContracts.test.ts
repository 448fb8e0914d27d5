import { describe } from "node:test";

import { albumContract } from "./contracts/album";
import { filesContract } from "./contracts/files";
import { organizerContract } from "./contracts/organizer";
import { recognizerContract } from "./contracts/recognizer";
import { sharingContract } from "./contracts/sharing";
import { thumbnailerContract } from "./contracts/thumbnailer";
import { ANDROID, fakePhone, IOS, OLD_ANDROID } from "./fakes/phone";

const sensibleModel = {
  modelAvailability: async () => "available",
  ask: async (_id, _instructions, prompt) => ({
    title: JSON.parse(prompt).screenshot.split("\n")[0],
    choice: "new",
  }),
  endQuestion: async () => {},
};

for (const device of [IOS, ANDROID, OLD_ANDROID]) {
  describe(`${device.name} album`, () =>
    albumContract(async (t) => {
      const { album, addPhoto, media } = await fakePhone(t, device);
      return {
        album,
        add: ({ capturedAt, ...photo }) => addPhoto({ ...photo, takenAt: capturedAt }),
        async remove(ids, agrees) {
          Object.assign(media, { agreesToDelete: agrees, deletePrompts: 0 });
          let ownPrompts = 0;
          const gone = await album.remove(ids, async () => {
            ownPrompts++;
            return agrees;
          });
          return { gone, prompts: ownPrompts + media.deletePrompts };
        },
      };
    }));
}

for (const device of [IOS, ANDROID]) {
  const open = (t) => fakePhone(t, device, device === IOS ? sensibleModel : {});
  describe(`${device.name} files`, () => filesContract(open));
  describe(`${device.name} thumbnailer`, () => thumbnailerContract(open));
  describe(`${device.name} recognizer`, () => recognizerContract(open));
  describe(`${device.name} organizer`, () => organizerContract(open));
  describe(`${device.name} sharing`, () =>
    sharingContract(async (t) => {
      const { sharing, user, calls } = await open(t);
      return {
        sharing,
        async receive(share) {
          await share();
          return calls.at(-1)[1];
        },
        pick(bytes) {
          user.picks = bytes;
          return sharing.pick();
        },
      };
    }));
}

import { Directory, File, Paths } from 'expo-file-system';

// Backups leave the cache out, so health data written here stays on the phone.
const folder = (): Directory => new Directory(Paths.cache, 'reports');

function clear(): void {
    const directory = folder();
    if (directory.exists) directory.delete();
}

function onlyFile(name: string): File {
    clear();
    folder().create({ intermediates: true });
    return new File(folder(), name);
}

/** Holds the file last shared, which the receiving app may still be reading after the share sheet has closed. */
export const outbox = {
    clear,
    async adopt(uri: string, name: string): Promise<string> {
        const target = onlyFile(name);
        await new File(uri).move(target);
        return target.uri;
    },
    write(text: string, name: string): string {
        const target = onlyFile(name);
        target.create();
        target.write(text);
        return target.uri;
    },
};

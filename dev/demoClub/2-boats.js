const FLEET = { Kingfisher: '8+', Heron: '4x', Otter: '4+', Tern: '2x', Grebe: '2-', Wren: '1x' };

export default async (demo) => {
    demo.boats = {};
    for (const [name, boatClass] of Object.entries(FLEET)) {
        demo.boats[name.toLowerCase()] = await demo.people.priya.post('boats', {
            name,
            class: boatClass,
            bookable: boatClass !== '8+',
        });
    }
};

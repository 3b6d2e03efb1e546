import '@fontsource-variable/inter';
import { signInAs } from './controls.js';

const form = document.querySelector('form');
const phone = document.querySelector('iframe');
const { people, links, login } = await (await fetch('demo.json')).json();

const element = (tag, properties, ...children) => {
    const made = Object.assign(document.createElement(tag), properties);
    made.append(...children);
    return made;
};

const restart = () => (phone.src = 'app.html');

const handTo = (id) => {
    localStorage.setItem('device/person', id);
    signInAs(
        localStorage,
        people.find((person) => person.id === id),
    );
};

for (const { id, name, note } of people) {
    const choice = element('input', { type: 'radio', name: 'person', value: id });
    form.elements.people.append(element('label', {}, choice, element('b', {}, name), element('small', {}, note)));
}
for (const { label, url } of links) {
    form.querySelector('nav').append(element('a', { href: url, target: '_blank' }, label));
}
document.getElementById('login').append(`Sign in as ${login.email}, password ${login.password}`);

// Each run has a new database, so an earlier run's choices are forgotten.
if (localStorage.getItem('demo') !== people[0].id) {
    localStorage.clear();
    Object.assign(localStorage, {
        demo: people[0].id,
        'device/person': 'nobody',
        'device/signal': 'on',
        'device/scheme': 'light',
        'device/text': '1',
    });
}
for (const name of ['person', 'signal', 'scheme', 'text']) {
    form.elements[name].value = localStorage.getItem(`device/${name}`);
}

form.addEventListener('change', ({ target: { name, value } }) => {
    if (name !== 'person') return phone.contentWindow.device.set(name, value);
    handTo(value);
    return restart();
});
form.querySelector('button').addEventListener('click', restart);
restart();

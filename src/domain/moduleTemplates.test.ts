import { MODULE_ICONS } from '../components/ModuleIcon';
import { MODULE_TEMPLATES } from './moduleTemplates';

describe.each(MODULE_TEMPLATES)('the template $name', ({ icon, fields }) => {
  it('has one or two required fields', () => {
    expect([1, 2]).toContain(fields.filter(({ required }) => required).length);
  });

  it('has an icon of the catalogue', () => {
    expect(MODULE_ICONS.map(({ key }) => key)).toContain(icon);
  });
});

/** @jsxImportSource hono/jsx */
import { createContext, useContext, type PropsWithChildren } from 'hono/jsx';
import { useRequestContext } from 'hono/jsx-renderer';

import { BASE, textOf, type OfficeEnv, type Refusal } from '../visit';

const RefusalContext = createContext<Refusal | undefined>(undefined);

interface FormProps {
  /** Under the back office's address. */
  action: string;
  /** Fields one under another, instead of side by side. */
  stacked?: boolean;
  hasFile?: boolean;
}

/** If this is the form that was just refused, its fields show what was typed. */
export function Form({ action, stacked, hasFile, children }: PropsWithChildren<FormProps>) {
  const http = useRequestContext<OfficeEnv>();
  const isRefused = http.req.path === BASE + action.split('?')[0];
  return (
    <form
      method="post"
      action={BASE + action}
      class={stacked ? 'stack' : 'row'}
      enctype={hasFile ? 'multipart/form-data' : undefined}
    >
      <RefusalContext.Provider value={isRefused ? http.var.refusal : undefined}>
        {children}
      </RefusalContext.Provider>
    </form>
  );
}

/** Narrows the page that it is on. */
export const Filters = ({ path, children }: PropsWithChildren<{ path: string }>) => (
  <form class="row" role="search" action={BASE + path}>
    {children}
    <button>Filter</button>
  </form>
);

interface FieldProps {
  name: string;
  label: string;
  value?: string | null;
  type?: 'text' | 'search' | 'email' | 'date' | 'url' | 'file' | 'prose';
  /** Makes it a list to choose from: labels by value. */
  choices?: Record<string, string>;
  inputmode?: 'decimal' | 'numeric';
  placeholder?: string;
  accept?: string;
  required?: boolean;
}

export function Field({ label, value: saved, type = 'text', choices, ...rest }: FieldProps) {
  const refusal = useContext(RefusalContext);
  const value = refusal ? textOf(refusal.values, rest.name) : (saved ?? '');
  const problem = refusal?.error.fields?.[rest.name];
  const props = {
    ...rest,
    'aria-label': label,
    ...(problem && { 'aria-invalid': 'true', autofocus: true }),
  };
  return (
    <label>
      {label}
      {choices ? (
        <select {...props}>
          {Object.entries(choices).map(([choice, name]) => (
            <option value={choice} selected={choice === value}>
              {name}
            </option>
          ))}
        </select>
      ) : type === 'prose' ? (
        <textarea {...props} rows={Math.min(3 + Math.floor(value.length / 100), 20)}>
          {value}
        </textarea>
      ) : (
        <input {...props} type={type} value={value} autocomplete="off" />
      )}
      {problem && <span class="negative">{problem}</span>}
    </label>
  );
}

interface TickProps {
  name: string;
  label: string;
  value?: string;
  checked?: boolean;
  /** In a table, whose row says what it is for. */
  isBare?: boolean;
}

export function Tick({ name, label, value = 'on', checked, isBare }: TickProps) {
  const refusal = useContext(RefusalContext);
  const isChecked = refusal ? refusal.values.getAll(name).includes(value) : checked;
  return (
    <label class="tick">
      <input type="checkbox" name={name} value={value} checked={isChecked} />
      <span class={isBare ? 'unseen' : undefined}>{label}</span>
    </label>
  );
}

/** For choices that are their own labels. */
export const plainChoices = (values: readonly string[]) =>
  Object.fromEntries(values.map((value) => [value, value]));

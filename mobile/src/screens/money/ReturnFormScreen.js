import { byId } from '@mlm/books/cache/indexes';
import { returnableOf } from '@mlm/books/money/refunds';
import { useState } from 'react';
import { useBooks } from '../../hooks/useBooks';
import CompanyReturnForm from './CompanyReturnForm';
import CustomerReturnForm from './CustomerReturnForm';

// The route names a saved return (`id`), or the sale that comes back (`saleId`). With neither, it
// is a new return to the company.
export default function ReturnFormScreen({ route }) {
  const books = useBooks();
  const [returnable] = useState(() => {
    const { id, saleId = byId(books.returns).get(id)?.saleId } = route.params ?? {};
    return saleId && returnableOf(books, byId(books.sales).get(saleId), id);
  });
  return returnable ? <CustomerReturnForm returnable={returnable} /> : <CompanyReturnForm />;
}
